import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../ui/Icon';
import type { RadioGroupProps } from '../ui/RadioGroupProps';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from './Row';

export function SegmentedRow<Value>({
  icon,
  ...groupProps
}: RadioGroupProps<Value> & { icon: IconName }): ReactNode {
  return (
    <>
      <Row icon={icon} title={groupProps.label} />
      <View className="px-4 pb-4">
        <SegmentedControl {...groupProps} />
      </View>
    </>
  );
}
