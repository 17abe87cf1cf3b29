@tailwind base;
@tailwind components;
@tailwind utilities;

/* The router hides a covered screen with `display: none`. Its list would then measure every row as
   zero, draw them all and lose its place. Hidden this way, it is just as it was left. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
