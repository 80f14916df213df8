import { createContext, Fragment, use, useState, type ReactElement, type ReactNode } from 'react';
import { ActionSheet, type ActionRequest } from './action-sheet';
import { ChoiceSheet, type ChoiceRequest } from './choice-sheet';
import { TextPromptSheet, type TextRequest } from './text-prompt-sheet';

interface ConfirmRequest extends Omit<ChoiceRequest<true>, 'choices'> {
  confirmTitle: string;
  isDestructive?: boolean;
}

/** Sheets that an event handler awaits. Null means that the user cancelled. */
export interface Dialogs {
  confirm: (request: ConfirmRequest) => Promise<boolean>;
  choose: <Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  askText: (request: TextRequest) => Promise<string | null>;
  showActions: (request: ActionRequest) => void;
  /** Shows any sheet until it calls `onAnswer`. */
  showSheet: <Value>(
    renderSheet: (onAnswer: (value: Value | null) => void) => ReactElement,
  ) => Promise<Value | null>;
}

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) {
    throw new Error('useDialogs must be called below OverlayHost');
  }
  return dialogs;
}

function createDialogs(showSheet: Dialogs['showSheet']): Dialogs {
  const choose: Dialogs['choose'] = (request) =>
    showSheet((onAnswer) => <ChoiceSheet {...request} onAnswer={onAnswer} />);

  return {
    showSheet,
    choose,
    confirm: async ({ confirmTitle, isDestructive, ...request }) => {
      const choices = [{ value: true, title: confirmTitle, isDestructive }];
      return (await choose({ ...request, choices })) ?? false;
    },
    askText: (request) =>
      showSheet((onAnswer) => <TextPromptSheet {...request} onAnswer={onAnswer} />),
    showActions: (request) => {
      void showSheet((onAnswer) => <ActionSheet {...request} onClose={() => onAnswer(null)} />);
    },
  };
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<{ id: number; element: ReactElement }[]>([]);
  const [dialogs] = useState(() => {
    let nextId = 0;
    return createDialogs(
      (renderSheet) =>
        new Promise((resolve) => {
          const id = nextId++;
          const element = renderSheet((value) => {
            setSheets((current) => current.filter((sheet) => sheet.id !== id));
            resolve(value);
          });
          setSheets((current) => [...current, { id, element }]);
        }),
    );
  });

  return (
    <DialogsContext value={dialogs}>
      {children}
      {sheets.map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </DialogsContext>
  );
}
