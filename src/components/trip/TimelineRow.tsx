import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import type { FeederLeg, Leg, RideLeg } from '@/domain/planner/types';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { listEstimateLabels } from '@/i18n/describeLeg';
import { describeDropOff } from '@/i18n/describeStep';
import { describeWaypoint } from '@/i18n/describeWaypoint';
import { iconSizes, radii, spacing } from '@/theme/metrics';

const RAIL_WIDTH = 16;
const RAIL_GAP = 14;
const TICK_SIZE = 4;

interface TimelineRowProps {
  rail: ReactNode;
  children: ReactNode;
}

export function TimelineRow({ rail, children }: TimelineRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.rail}>{rail}</View>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  );
}

/** A row beside a dotted line. Two dots span a line of secondary text, so rows join evenly. */
export function DottedRow({ children }: { children: ReactNode }): ReactElement {
  const stroke = useColors().outline;
  const dots = (
    <View style={styles.dots}>
      <Svg width="100%" height="100%">
        <Line
          x1="50%"
          x2="50%"
          y1={4}
          y2="100%"
          stroke={stroke}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 8.9"
        />
      </Svg>
    </View>
  );
  return <TimelineRow rail={dots}>{children}</TimelineRow>;
}

interface VehicleRowProps {
  leg: RideLeg | FeederLeg;
  color: string;
  /** Says where to board, beside the top of the bar. */
  title: string;
  detail?: string | null;
  children: ReactNode;
}

/** A bar in the vehicle's colour, whose two ends name where to board and where to get off. */
export function VehicleRow({ leg, color, title, detail, children }: VehicleRowProps): ReactElement {
  const t = useTranslate();
  const discStyle = [styles.disc, { backgroundColor: useColors().card }];
  const dropOffDetail = describeWaypoint(t, leg.to).detail;
  const bar = (
    <View style={[styles.bar, { backgroundColor: color }]}>
      <View style={discStyle} />
      <View style={discStyle} />
    </View>
  );
  return (
    <>
      <TimelineRow rail={bar}>
        <AppText variant="button">{title}</AppText>
        {detail ? <DetailText text={detail} /> : null}
        <View style={styles.vehicleBody}>{children}</View>
        <AppText variant="button">{describeDropOff(t, leg)}</AppText>
      </TimelineRow>
      {dropOffDetail ? (
        <DottedRow>
          <DetailText text={dropOffDetail} />
        </DottedRow>
      ) : null}
    </>
  );
}

/** Marks the bar of the enclosing `VehicleRow`, level with the row that contains it. */
export function BarTick(): ReactElement {
  return <View style={[styles.tick, { backgroundColor: useColors().card }]} />;
}

export function DetailText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" color="secondaryText">
      {text}
    </AppText>
  );
}

export function EstimateBadges({ leg }: { leg: Leg }): ReactElement | null {
  const labels = listEstimateLabels(useTranslate(), leg);
  if (labels.length === 0) return null;
  return (
    <View style={layoutStyles.wrappingRow}>
      {labels.map((label) => (
        <Badge key={label} label={label} />
      ))}
    </View>
  );
}

interface DisclosureProps {
  title: string;
  detail: string;
  expandLabel: string;
  collapseLabel: string;
  /** The rows to reveal. Without any, only the title and the detail are shown. */
  rows: ReactElement[];
}

/** A step's summary, which expands to its turns or to the landmarks that it passes. */
export function Disclosure(props: DisclosureProps): ReactElement {
  const { title, detail, expandLabel, collapseLabel, rows } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) {
    return (
      <View accessible>
        <AppText>{title}</AppText>
        <DetailText text={detail} />
      </View>
    );
  }

  const toggleLabel = isExpanded ? collapseLabel : expandLabel;
  return (
    <View>
      <Touchable
        accessibilityLabel={`${title}, ${detail}, ${toggleLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <AppText>{title}</AppText>
        <View style={styles.summaryLine}>
          <DetailText text={detail} />
          <AppText variant="label" color="accent">
            {`${toggleLabel}\u00a0`}
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={iconSizes.inline}
              color="accent"
            />
          </AppText>
        </View>
      </Touchable>
      {isExpanded && <View style={styles.disclosedRows}>{rows}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: RAIL_GAP },
  rail: { width: RAIL_WIDTH, alignItems: 'center', justifyContent: 'center' },
  dots: { position: 'absolute', top: 0, bottom: 3, width: RAIL_WIDTH },
  bar: { flex: 1, justifyContent: 'space-between', padding: 4, borderRadius: radii.pill },
  disc: { width: 8, height: 8, marginVertical: 2, borderRadius: radii.pill },
  tick: {
    position: 'absolute',
    left: -(RAIL_GAP + (RAIL_WIDTH + TICK_SIZE) / 2),
    width: TICK_SIZE,
    height: TICK_SIZE,
    borderRadius: radii.pill,
  },
  vehicleBody: { gap: spacing.sm, paddingVertical: spacing.sm },
  summary: { justifyContent: 'center' },
  summaryLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  disclosedRows: { gap: spacing.sm, paddingTop: spacing.sm },
});
