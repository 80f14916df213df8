import { z } from 'zod';
import { normalizeForSearch } from './names';
import { idSchema, nameSchema, timestampSchema } from './record-fields';

const MAX_COMMAND_LENGTH = 10_000;

/** Matches text without C0 and C1 controls, other than tab and line feed. */
const PRINTABLE_TEXT_PATTERN = /^[\t\n\x20-\x7e\xa0-\uffff]*$/;

export const snippetFormSchema = z.object({
  name: nameSchema,
  /** Trimmed, because a final line break would make Insert run the command. */
  command: z
    .string()
    .overwrite((command) => command.replace(/\r\n?/g, '\n'))
    .trim()
    .min(1, 'Enter a command.')
    .max(MAX_COMMAND_LENGTH, 'Use 10,000 characters or fewer.')
    .regex(PRINTABLE_TEXT_PATTERN, 'Remove the invisible control characters.'),
});

export const snippetSchema = snippetFormSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});

export type SnippetForm = z.infer<typeof snippetFormSchema>;
export type Snippet = z.infer<typeof snippetSchema>;

/** Returns the snippets whose name and command contain every word of `query`. */
export function searchSnippets(snippets: readonly Snippet[], query: string): Snippet[] {
  const words = normalizeForSearch(query).match(/\S+/g) ?? [];
  return snippets.filter(({ name, command }) => {
    const searchText = normalizeForSearch(`${name} ${command}`);
    return words.every((word) => searchText.includes(word));
  });
}
