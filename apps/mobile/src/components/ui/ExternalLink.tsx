import type { ReactNode } from 'react';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { ColorRole } from '../../theme/theme';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface ExternalLinkProps {
  label: string;
  /** Without a URL, the label is shown as plain text. */
  url: string | null;
  color?: ColorRole;
}

export function ExternalLink({ label, url, color }: ExternalLinkProps): ReactNode {
  const { openUrl } = useSystemActions();
  if (!url) {
    return (
      <Text variant="label" color={color} isBold>
        {label}
      </Text>
    );
  }
  return <TextButton role="link" label={label} color={color} onPress={() => openUrl(url)} />;
}
