/** The iOS bundle identifier and the Android package. Every other identifier follows from it. */
export const APP_ID = 'app.dayrondo';

export const APP_GROUP = `group.${APP_ID}`;

export const ANDROID_WIDGET = 'Today';

export const NEW_TASK_LINK = 'dayrondo://edit/task';
