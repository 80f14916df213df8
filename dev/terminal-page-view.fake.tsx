import { fromBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Text, TextInput, View } from 'react-native';
import { parseAppMessage, type PageMessage } from '@/domain/terminal-messages';
import type { TerminalPageViewProps } from '@/services/terminal-page-view';

const ESCAPE_SEQUENCES = /\x1b(\[[0-?]*[ -/]*[@-~]|\][^\x07]*\x07)|[\r\x18]/g;

/** Shows output as plain text and takes input from a text field. It emulates no terminal. */
export function FakeTerminalPageView({ ref, onMessage }: TerminalPageViewProps): ReactElement {
  const [output, setOutput] = useState('');
  const postToApp = (message: PageMessage): void => onMessage(JSON.stringify(message));

  useImperativeHandle(ref, () => ({
    focus: () => undefined,
    raiseKeyboard: () => undefined,
    postMessage(messageText) {
      const message = parseAppMessage(messageText);
      if (message?.type === 'output') {
        const text = new TextDecoder().decode(fromBase64(message.data));
        setOutput((previousOutput) => previousOutput + text);
        queueMicrotask(() => postToApp({ type: 'outputParsed' }));
      } else if (message?.type === 'ping') {
        queueMicrotask(() => postToApp({ type: 'pong' }));
      }
    },
  }));

  const reportReady = useEffectEvent(() => postToApp({ type: 'ready' }));
  useEffect(() => reportReady(), []);

  return (
    <View>
      <Text aria-label="Terminal screen">{output.replace(ESCAPE_SEQUENCES, '')}</Text>
      <TextInput
        aria-label="Terminal input"
        value=""
        onFocus={() => postToApp({ type: 'focused' })}
        onChangeText={(text) => postToApp({ type: 'input', input: { kind: 'text', text } })}
      />
    </View>
  );
}
