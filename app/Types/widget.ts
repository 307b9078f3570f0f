// PENDING
export type WidgetHost = object;
