import type {KeepLineBreaks} from './keepLineBreaks';

/** A browser turns a pasted line break into a space, so 1 over 105 would read as 1 105. A tab stays. */
export const keepLineBreaks: KeepLineBreaks = (input, offer) => {
  const insert = (event: Event, text: string | null | undefined): void => {
    if (!text) return;
    if (offer(text)) return event.preventDefault();
    if (!/\S\s*[\r\n]\s*\S/.test(text)) return;
    event.preventDefault();
    // Unlike setting the value, this keeps the selection and the undo history, and tells React.
    document.execCommand('insertText', false, text.replace(/[\r\n]+/g, '\t'));
  };
  const element = input as unknown as HTMLInputElement;
  const listening = new AbortController();
  const options = {signal: listening.signal};
  element.addEventListener(
    'paste',
    event => insert(event, event.clipboardData?.getData('text')),
    options,
  );
  element.addEventListener('beforeinput', event => insert(event, event.data), options);
  return () => listening.abort();
};
