// A phone shows the system's own notifications.
export const PushBanner = () => null;
