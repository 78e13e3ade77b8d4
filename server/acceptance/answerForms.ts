import { MAX_NAME_LENGTH, MAX_REASON_LENGTH } from '@jobwren/domain/acceptance/fields';
import { html } from '@jobwren/domain/documents/html';
import { say } from '@jobwren/domain/text/say';

/**
 * Both forms post to the page's own URL. Their action replaces its "#answer" fragment, so that the
 * result opens at the top. `isInvalid` shows the error of the name field, and focuses it.
 */
export const renderAnswerForms = (noun: string, total: string, isInvalid: boolean) =>
  html`<section id="answer">
    <h2>${say('acceptance.page.acceptTitle')}</h2>
    <p>${say('acceptance.page.acceptText', { noun, total })}</p>
    <form method="post" action="?">
      <input type="hidden" name="status" value="accepted" />
      <label>
        ${say('acceptance.page.name')}
        <input
          name="name"
          required
          maxlength="${MAX_NAME_LENGTH}"
          autocomplete="name"
          autocapitalize="words"
          aria-invalid="${String(isInvalid)}"
          ${isInvalid && 'autofocus'}
        />
      </label>
      ${isInvalid && html`<p role="alert">${say('acceptance.page.nameRequired')}</p>`}
      <button class="button primary">${say('acceptance.page.accept', { noun })}</button>
    </form>
    <details>
      <summary>${say('acceptance.page.showDecline')}</summary>
      <form method="post" action="?">
        <input type="hidden" name="status" value="declined" />
        <label>
          ${say('acceptance.page.reason')}
          <textarea name="reason" rows="3" maxlength="${MAX_REASON_LENGTH}"></textarea>
        </label>
        <button class="button">${say('acceptance.page.decline', { noun })}</button>
      </form>
    </details>
  </section>`;
