import { find } from './dom';

/** Resolves to the name given, or to nothing if the reviewer backs out. */
export function askName() {
  const dialog = find<HTMLDialogElement>('#naming');
  const input = find<HTMLInputElement>('input', dialog);
  input.value = '';
  dialog.showModal();
  return new Promise<string | undefined>((resolve) => {
    dialog.onclose = () => resolve(undefined);
    dialog.onsubmit = (event) => {
      event.preventDefault();
      input.value = input.value.trim();
      if (!input.reportValidity()) return;
      resolve(input.value);
      dialog.close();
    };
  });
}
