import type { StyleProp, TextStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** A validation message beside its field. */
export function ErrorText({ message, style }: { message: string; style?: StyleProp<TextStyle> }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger" style={style}>
      {message}
    </Text>
  );
}
