// On the web, sheets are dialogs and gestures need no root view.
export { Fragment as SheetProvider } from 'react';
