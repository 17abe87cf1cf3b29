export const NO_PROFILE = 'Profile no longer available';
