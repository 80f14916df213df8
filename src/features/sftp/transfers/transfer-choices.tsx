import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import type { TransferAnswer } from '@/sessions/sftp/transfer-prompts';

export interface TransferChoice<Choice> {
  choice: Choice;
  title: string;
  isDestructive?: boolean;
}

interface TransferChoicesProps<Choice> {
  /** The first takes a row of its own. */
  choices: TransferChoice<Choice>[];
  /** Offers "Apply to all". */
  hasMore: boolean;
  /** Null cancels the rest of the batch. */
  onAnswer: (answer: TransferAnswer<Choice> | null) => void;
}

export function TransferChoices<Choice>(props: TransferChoicesProps<Choice>): ReactElement {
  const { choices, hasMore, onAnswer } = props;
  const [appliesToAll, setAppliesToAll] = useState(false);
  const [firstButton, ...otherButtons] = choices.map(({ choice, title, isDestructive }, index) => (
    <Button
      key={title}
      title={title}
      variant={isDestructive ? 'destructive' : index === 0 ? 'primary' : 'secondary'}
      className="px-2"
      onPress={() => onAnswer({ choice, appliesToAll })}
    />
  ));

  return (
    <>
      {hasMore && (
        <Card>
          <SwitchRow title="Apply to all" value={appliesToAll} onValueChange={setAppliesToAll} />
        </Card>
      )}
      <View className="gap-3">
        {firstButton}
        <ButtonRow>
          {otherButtons}
          <Button
            title={hasMore ? 'Cancel all' : 'Cancel'}
            variant="secondary"
            className="px-2"
            onPress={() => onAnswer(null)}
          />
        </ButtonRow>
      </View>
    </>
  );
}
