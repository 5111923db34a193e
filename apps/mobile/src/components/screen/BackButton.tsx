import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../utils/navigation';
import { IconButton } from '../ui/IconButton';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />;
}
