import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface HintProps {
  text: string;
  icon?: IconName;
}

/** A line of secondary text with an icon. */
export function Hint({ text, icon = 'information-circle-outline' }: HintProps): ReactElement {
  return (
    <View style={layoutStyles.tightRow}>
      <Icon name={icon} size={16} color="secondaryText" />
      <AppText variant="secondary" color="secondaryText" style={layoutStyles.shrink}>
        {text}
      </AppText>
    </View>
  );
}
