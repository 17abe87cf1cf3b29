// The script of a review link's page, which apps/api/src/review-links/page draws.
import { find } from './dom';
import { startViewer } from './viewer';
import { startVoting } from './voting';

for (const dialog of document.querySelectorAll('dialog')) {
  find('[data-close]', dialog).addEventListener('click', () => dialog.close());
}
startViewer();
if (!document.querySelector('[data-preview]')) startVoting();
