import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RouteLabel } from '@/components/trip/RouteLabel';
import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { getLegRemainingM, isDropOffNear } from '@/domain/guidance/tripProgress';
import type { GuidanceSession, RideStep } from '@/domain/guidance/types';
import { getRideFare } from '@/domain/planner/tripOption';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { describeDropOff } from '@/i18n/describeStep';
import { formatDistance, formatFare } from '@/i18n/format';

import { ACTION_ICON_SIZE, ActionHeader } from './ActionHeader';

interface RideInstructionProps {
  step: RideStep;
  session: GuidanceSession;
}

export function RideInstruction({ step, session }: RideInstructionProps): ReactElement {
  const t = useTranslate();
  const passengerType = usePassengerType();
  const ride = step.leg;
  const distanceM = getLegRemainingM(step, session);

  if (isDropOffNear(step, session) && !session.deviation) {
    return (
      <ActionHeader
        isUrgent
        icon={<Icon name="megaphone" size={ACTION_ICON_SIZE} color="accent" />}
        headline={formatDistance(distanceM)}
        action={t('guidance.getReady')}
        detail={describeDropOff(t, ride)}
      />
    );
  }
  return (
    <ActionHeader
      icon={<Icon name="bus" size={ACTION_ICON_SIZE} color="onAccent" />}
      headline={formatDistance(distanceM)}
      action={describeDropOff(t, ride)}
    >
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <RouteLabel route={ride.route} />
        </View>
        <AppText variant="fare" isTabular>
          {formatFare(getRideFare(ride, passengerType))}
        </AppText>
      </View>
      <Hint icon="megaphone-outline" text={t('guidance.stopHint')} />
      {ride.viaTerminalNames.map((terminal) => (
        <Hint key={terminal} text={t('trip.viaTerminal', { terminal })} />
      ))}
    </ActionHeader>
  );
}
