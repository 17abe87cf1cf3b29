/* The colours are the app's tokens, which the server declares ahead of this sheet. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-800-normal.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
html {
  scroll-padding-bottom: 120px;
}
body {
  --gutter: 20px;
  background: var(--page);
  color: var(--ink);
  color-scheme: dark;
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  @media (min-width: 768px) {
    --gutter: 40px;
  }
}
h1,
h2,
h3 {
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.025em;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
h3 {
  font-size: 20px;
}
.muted,
small {
  color: var(--muted);
  font-size: inherit;
}
.eyebrow,
dt,
.caution {
  font-size: 11px;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.eyebrow {
  color: var(--accent);
}
.caution {
  display: block;
  color: var(--waiting);
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 4px;
  font-size: 13px;
  font-weight: 800;
}

button,
input,
textarea {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}
button {
  font-weight: 600;
  cursor: pointer;
  touch-action: manipulation;
  &:disabled {
    cursor: default;
  }
  &.main {
    background: linear-gradient(90deg, var(--accent), var(--accent-soft));
    color: var(--on-accent);
  }
}
a:active,
button:enabled:active {
  opacity: 0.7;
}
/* iOS zooms in on a field with smaller text. */
input,
textarea {
  width: 100%;
  background: var(--bar);
  font-size: 16px;
}
textarea {
  display: block;
  padding: 12px 14px;
  resize: vertical;
  field-sizing: content;
}
::placeholder {
  color: var(--muted);
}

main {
  display: grid;
  gap: 24px;
  max-width: 1280px;
  margin: auto;
  padding: 16px var(--gutter) 140px;
  & > header {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 2px 12px;
    margin-bottom: -12px;
  }
  & h1 {
    grid-column: 1 / -1;
  }
  &.refusal {
    gap: 12px;
    max-width: 480px;
    padding-top: 24vh;
  }
}
section > h2 {
  margin-bottom: 10px;
  color: var(--muted);
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(290px, 100%), 1fr));
  gap: 20px;
}
article {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
  /* Two hundred cards cost no more to open than two. */
  content-visibility: auto;
  contain-intrinsic-size: auto 800px;
}
img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: 50% 25%;
}
.face {
  display: block;
  height: clamp(240px, 45vh, 380px);
  background: var(--raised);
}
.blank {
  display: grid;
  place-items: center;
  color: var(--muted);
}
.about {
  padding: 12px 14px 14px;
}

.work {
  display: flex;
  gap: 8px;
  margin: 10px -14px 0;
  padding: 0 14px;
  overflow-x: auto;
  scrollbar-width: thin;
  & a {
    position: relative;
    flex: none;
    width: 60px;
    height: 72px;
    overflow: hidden;
    border-radius: 10px;
    background: var(--raised);
    color: inherit;
  }
  & [data-view='video'] {
    width: 112px;
    &::after {
      content: '';
      position: absolute;
      top: 16px;
      left: 48px;
      border: solid transparent;
      border-width: 10px 0 10px 17px;
      border-left-color: var(--ink);
      filter: drop-shadow(0 0 3px var(--page));
    }
  }
  & span {
    position: absolute;
    inset: auto 0 0;
    padding: 2px;
    background: var(--raised);
    font-size: 11px;
    font-weight: 600;
    text-align: center;
    text-transform: capitalize;
  }
  & .take span {
    background: var(--accent);
    color: var(--on-accent);
  }
}

fieldset {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 0;
  border: 0;
}
.votes {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  & [value='yes'] {
    --tone: var(--success);
  }
  & [value='maybe'] {
    --tone: var(--waiting);
  }
  & [value='no'] {
    --tone: var(--danger);
  }
  & button {
    padding: 0;
    color: var(--tone);
  }
  & [aria-pressed='true'] {
    background: var(--tone);
    color: var(--on-accent);
  }
}
.state {
  min-height: 19px;
  margin: -4px 0 6px;
  color: var(--muted);
  font-size: 13px;
  &.failed {
    color: var(--danger);
  }
}
dt {
  color: var(--muted);
  &:not(:first-child) {
    margin-top: 10px;
  }
}
dd {
  font-size: 14px;
}
summary {
  margin-bottom: -10px;
  padding: 12px 0;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
  [open] > & {
    margin-bottom: 0;
  }
}

footer {
  position: fixed;
  inset: auto 0 0;
  padding: 0 var(--gutter) env(safe-area-inset-bottom);
  border-top: 1px solid var(--line);
  background: var(--bar);
  font-size: 13px;
  & p {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    max-width: 1200px;
    min-height: 48px;
    margin: auto;
  }
  & button {
    flex: none;
    margin-right: -14px;
    border: 0;
    background: none;
    color: var(--accent);
  }
}
#trouble {
  color: var(--danger);
}

dialog {
  border: 1px solid var(--line);
  background: var(--sheet);
  color: inherit;
}
#naming {
  width: min(400px, 100% - 40px);
  margin: 12vh auto auto;
  padding: 20px;
  border-radius: 24px;
  &::backdrop {
    background: rgb(0 0 0 / 70%);
  }
  & form {
    display: grid;
    gap: 8px;
  }
  & label {
    margin-top: 8px;
    font-size: 13px;
    font-weight: 600;
  }
}
#viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--page);
  &[open] {
    display: grid;
    grid-template-rows: auto minmax(0, 1fr);
  }
  & header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 8px var(--gutter);
    font-weight: 800;
  }
  & button {
    flex: none;
  }
  & div {
    display: flex;
    align-items: center;
    justify-content: center;
    padding-bottom: env(safe-area-inset-bottom);
  }
  & img,
  & video {
    width: 100%;
    height: 100%;
    object-fit: contain;
    object-position: center;
  }
}
