/** A page cannot empty the browser's cache, where photos last a day at most. */
export const clearPhotoCache = () => undefined;
