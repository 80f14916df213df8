import type { TerminalInput } from './key-encoding';
import { straightenQuotes } from './quotes';

/** The field's value before any typing. It gives Backspace something to delete. */
export const PADDING = ' '.repeat(64);

const MIN_PADDING_LENGTH = 8;
const MAX_FIELD_LENGTH = 2_000;

const BACKSPACE: TerminalInput = { kind: 'key', key: 'Backspace', modifiers: {} };

interface Edit {
  deleted: string;
  inserted: string;
}

/** What keyboards substitute for a doubled character, and the characters that were typed. */
const SMART_PUNCTUATION = [
  { deleted: ' ', inserted: '. ', typed: '  ' },
  { deleted: '-', inserted: '—', typed: '--' },
];

/**
 * Turns successive values of the input field into terminal input. Keyboards, input methods and
 * dictation describe their edits inconsistently, but the field's value is always right.
 */
export class EditTracker {
  private sentCharacters = [...PADDING];
  private paddingLength = PADDING.length;
  private previousEdit: Edit | null = null;

  /** The field has too little padding left, or has grown too long. */
  get needsReset(): boolean {
    return this.paddingLength < MIN_PADDING_LENGTH || this.sentCharacters.length > MAX_FIELD_LENGTH;
  }

  /** Returns the end of `value` that has not been sent. */
  getUnsentText(value: string): string {
    const characters = [...value];
    return characters.slice(this.getCommonLength(characters)).join('');
  }

  /** `isVerbatim` marks text that the user chose in an input method, punctuation included. */
  update(value: string, isVerbatim = false): TerminalInput[] {
    const characters = [...value];
    const commonLength = this.getCommonLength(characters);
    const deletedCharacters = this.sentCharacters.slice(Math.max(commonLength, this.paddingLength));
    // A word deletion removes the whole padding, which stands for no typed text.
    const backspaceCount = deletedCharacters.length + (commonLength < this.paddingLength ? 1 : 0);
    const edit = {
      deleted: deletedCharacters.join(''),
      inserted: characters.slice(commonLength).join(''),
    };
    const text = isVerbatim ? edit.inserted : this.undoSmartPunctuation(edit);

    this.sentCharacters = characters;
    this.paddingLength = Math.min(this.paddingLength, commonLength);
    this.previousEdit = edit;

    const inputs = Array.from({ length: backspaceCount }, () => BACKSPACE);
    if (text === '\n') {
      inputs.push({ kind: 'key', key: 'Enter', modifiers: {} });
    } else if (text !== '') {
      // A keyboard's clipboard panel inserts text without a paste event.
      inputs.push({ kind: text.includes('\n') ? 'paste' : 'text', text });
    }
    return inputs;
  }

  private getCommonLength(characters: string[]): number {
    const index = this.sentCharacters.findIndex((sent, position) => sent !== characters[position]);
    return index === -1 ? this.sentCharacters.length : index;
  }

  private undoSmartPunctuation({ deleted, inserted }: Edit): string {
    // A substitution arrives as one edit, or as a deletion and then an insertion.
    const earlierDeleted = this.previousEdit?.inserted === '' ? this.previousEdit.deleted : '';
    const substitution = SMART_PUNCTUATION.find(
      (rule) => rule.inserted === inserted && rule.deleted === (deleted || earlierDeleted),
    );
    return substitution?.typed ?? straightenQuotes(inserted);
  }
}
