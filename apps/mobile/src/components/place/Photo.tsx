import { Image, type ImageProps } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../ui/Icon';

const PLACEHOLDER_STYLE = { flex: 1, alignItems: 'center', justifyContent: 'center' } as const;

interface PhotoProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  uri: string | undefined;
  /** Shown on a gradient when there is no photo or it fails to load. */
  placeholderIcon?: IconName;
}

/** Fills its parent. It is decorative: the enclosing control carries the accessible name. */
export function Photo({ uri, placeholderIcon, ...imageProps }: PhotoProps): ReactNode {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  const hasPhoto = Boolean(uri) && uri !== failedUri;
  const { network } = useServices();

  useEffect(() => network.onChange(() => setFailedUri(undefined)), [network]);

  return (
    <View aria-hidden className="absolute inset-0">
      {hasPhoto && (
        <Image
          {...imageProps}
          testID="photo"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasPhoto && placeholderIcon && (
        <LinearGradient
          testID="photo-placeholder"
          colors={[colors.primaryContainer, colors.border]}
          style={PLACEHOLDER_STYLE}
        >
          <Icon name={placeholderIcon} color="primary" size={32} />
        </LinearGradient>
      )}
    </View>
  );
}
