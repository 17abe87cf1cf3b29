@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's defaults, for the elements that BaseButton and BaseText draw in a browser. */
@layer components {
  .base-button {
    @apply relative z-0 flex min-h-0 min-w-0 shrink-0 touch-manipulation flex-col content-start items-stretch;
  }
  .base-text {
    @apply relative whitespace-pre-wrap break-words text-start;
  }
  .base-text .base-text {
    white-space: inherit;
  }
  .one-line {
    @apply max-w-full truncate;
  }
  .some-lines {
    @apply max-w-full overflow-clip;
    display: -webkit-box;
    -webkit-box-orient: vertical;
  }
}

/* The router hides a covered screen with `display: none`. Its list would then measure every row as
   zero, draw them all and lose its place. Hidden this way, it is just as it was left. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
