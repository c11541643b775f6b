/**
 * Mail clients strip custom schemes, so mail links to a page that opens the app. The path rides in the
 * fragment, which reaches neither the server nor its request logs.
 */
export const linkTo = (pagesUrl: string, path: string) => `${pagesUrl}/open#${path}`;
