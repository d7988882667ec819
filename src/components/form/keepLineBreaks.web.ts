import type {TextInputInstance} from 'react-native';

function insertWithTabs(event: Event, text: string | null | undefined): void {
  if (!text || !/\S\s*[\r\n]\s*\S/.test(text)) return;
  event.preventDefault();
  // Unlike setting the value, this keeps the selection and the undo history, and tells React.
  document.execCommand('insertText', false, text.replace(/[\r\n]+/g, '\t'));
}

const onPaste = (event: ClipboardEvent): void =>
  insertWithTabs(event, event.clipboardData?.getData('text'));
const onBeforeInput = (event: InputEvent): void => insertWithTabs(event, event.data);

/** A browser turns a pasted line break into a space, so 1 over 105 would read as 1 105. A tab stays. */
export function keepLineBreaks(input: TextInputInstance): void {
  const element = input as unknown as HTMLInputElement;
  element.addEventListener('paste', onPaste);
  element.addEventListener('beforeinput', onBeforeInput);
}
