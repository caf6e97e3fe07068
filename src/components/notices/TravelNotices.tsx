import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RouteLabel } from '@/components/trip/RouteLabel';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Touchable } from '@/components/ui/Touchable';
import { findActiveNotices } from '@/domain/dataset/notices';
import type { Notice } from '@/domain/dataset/types';
import { hasLateNightRide } from '@/domain/planner/duration';
import type { TripOption } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useCurrentMinuteMs, useToday } from '@/hooks/useClock';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { iconSizes, radii, spacing } from '@/theme/metrics';

function getNoticeText({ text, translations }: Notice, language: Language): string {
  return (language !== 'en' && translations?.[language]) || text;
}

function NoticeDetails({ notice }: { notice: Notice }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const language = useAppStore('preferences', (state) => state.language);
  const routes = useAppStore('dataset', (state) => state.dataset.routes);

  return (
    <View accessible style={styles.details}>
      <AppText>{getNoticeText(notice, language)}</AppText>
      <View style={layoutStyles.wrappingRow}>
        {notice.routeIds.length === 0 && <Badge tone="warning" label={t('notices.allRoutes')} />}
        {routes
          .filter((route) => notice.routeIds.includes(route.id))
          .map((route) => (
            <RouteLabel key={route.id} route={route} />
          ))}
      </View>
      <AppText variant="secondary" color="secondaryText">
        {t('notices.validity', { date: formatDate(t, notice.endDate), source: notice.source })}
      </AppText>
    </View>
  );
}

interface ServiceNoticesProps {
  /** Omit for the notices of every route. */
  routeIds?: string[];
  style?: StyleProp<ViewStyle>;
}

/** A banner that opens today's notices, such as a road closure. Renders nothing without one. */
export function ServiceNotices({ routeIds, style }: ServiceNoticesProps): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const language = useAppStore('preferences', (state) => state.language);
  const dataset = useAppStore('dataset', (state) => state.dataset);
  const notices = findActiveNotices(dataset, useToday(), routeIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (notices.length === 0) return null;

  const title = t('notices.title', { count: notices.length });
  const text = getNoticeText(notices[0], language);
  return (
    <>
      <Touchable
        accessibilityLabel={`${title}: ${text}`}
        onPress={() => setIsSheetOpen(true)}
        style={[layoutStyles.tightRow, styles.banner, style]}
      >
        <Icon name="warning" color="warning" />
        <AppText variant="secondary" numberOfLines={2} style={styles.bannerText}>
          {text}
        </AppText>
        {notices.length > 1 && (
          <AppText variant="label" color="warning">{`+${notices.length - 1}`}</AppText>
        )}
        <Icon name="chevron-forward" size={iconSizes.inline} color="warning" />
      </Touchable>
      {isSheetOpen && (
        <ModalSheet title={title} onClose={() => setIsSheetOpen(false)}>
          {notices.map((notice) => (
            <NoticeDetails key={notice.id} notice={notice} />
          ))}
        </ModalSheet>
      )}
    </>
  );
}

interface LateNightNoticeProps {
  option: TripOption;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless a ride of `option`, started now, falls late at night. */
export function LateNightNotice({ option, style }: LateNightNoticeProps): ReactElement | null {
  const t = useTranslate();
  const nowMs = useCurrentMinuteMs();
  if (!hasLateNightRide(option, nowMs)) return null;

  return (
    <View style={[layoutStyles.tightRow, style]}>
      <Icon name="moon" size={iconSizes.inline} color="warning" />
      <AppText
        variant="label"
        color="warning"
        maxFontSizeMultiplier={1.3}
        style={layoutStyles.shrink}
      >
        {t('notices.lateNight')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.warningTint,
  },
  bannerText: { flex: 1, marginLeft: spacing.xxs },
  details: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
}));
