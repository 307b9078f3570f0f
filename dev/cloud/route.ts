/** `GET <route>/<account>` lists; `GET`, `PUT` and `DELETE <route>/<account>/<name>` act on a file. */
export const CLOUD_ROUTE = '/dev-cloud';
