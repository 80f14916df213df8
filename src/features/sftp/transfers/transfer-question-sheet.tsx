import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import type { IconComponent } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useLayout } from '@/components/ui/use-layout';
import type { TransferAnswer } from '@/sessions/sftp/transfer-prompts';
import { TILE_COLORS } from '@/theme/tokens';

export interface TransferChoice<Choice> {
  choice: Choice;
  title: string;
  variant: 'primary' | 'secondary' | 'destructive';
}

interface TransferQuestionSheetProps<Choice> {
  title: string;
  subtitle: string;
  icon: IconComponent;
  /** The first is the main one. */
  choices: TransferChoice<Choice>[];
  /** The batch has other transfers. Offers "Apply to all" and "Cancel all". */
  hasMore: boolean;
  /** Null cancels the rest of the batch. */
  onAnswer: (answer: TransferAnswer<Choice> | null) => void;
  children: ReactNode;
}

/** The sheet of a question that holds up a transfer. */
export function TransferQuestionSheet<Choice>({
  title,
  subtitle,
  icon,
  choices,
  hasMore,
  onAnswer,
  children,
}: TransferQuestionSheetProps<Choice>): ReactElement {
  const { isShort } = useLayout();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const cancelBatch = (): void => onAnswer(null);

  const buttons = choices.map(({ choice, ...buttonProps }) => (
    <Button
      key={buttonProps.title}
      {...buttonProps}
      className="px-2"
      onPress={() => onAnswer({ choice, appliesToAll })}
    />
  ));
  if (hasMore) {
    buttons.push(
      <Button
        key="cancel"
        title="Cancel all"
        variant="secondary"
        className="px-2"
        onPress={cancelBatch}
      />,
    );
  }
  const applyToAllSwitch = hasMore && (
    <Card className={isShort ? 'w-[200px]' : undefined}>
      <SwitchRow title="Apply to all" value={appliesToAll} onValueChange={setAppliesToAll} />
    </Card>
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} color={TILE_COLORS.amber} size={48} />}
      // A short window would scroll the switch out of view.
      trailing={isShort && applyToAllSwitch}
      onClose={cancelBatch}
      footer={
        isShort ? (
          <ButtonRow>{[...buttons].reverse()}</ButtonRow>
        ) : (
          <View className="gap-3">
            {buttons[0]}
            <ButtonRow>{buttons.slice(1)}</ButtonRow>
          </View>
        )
      }
    >
      {children}
      {!isShort && applyToAllSwitch}
    </Sheet>
  );
}
