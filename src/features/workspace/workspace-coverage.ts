import { atom } from 'jotai';

/** What the workspace hides: nothing, the host list, or the whole navigator with its tabs. */
export type WorkspaceCoverage = 'none' | 'hostList' | 'navigator';

/** Written by `WorkspaceLayer`, so that covered views can be hidden from screen readers. */
export const workspaceCoverageAtom = atom<WorkspaceCoverage>('none');
