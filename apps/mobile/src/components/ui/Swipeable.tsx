export { SwipeRow as Swipeable } from './SwipeRow';
