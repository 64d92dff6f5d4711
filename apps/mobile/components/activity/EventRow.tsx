import type { Change } from '@fam/domain/activity/changes';
import { describeEvent } from '@fam/domain/activity/describe';
import { type ActivityEvent, type EventKind, type EventType, kindOf } from '@fam/domain/activity/events';
import { formatInstant } from '@fam/domain/day';
import { useState } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/kit/Icon';
import { IconTile } from '@/components/kit/IconTile';
import { Text } from '@/components/kit/Text';
import type { Tone } from '@/components/kit/tones';
import { Touchable } from '@/components/kit/Touchable';
import { useOrganization } from '@/context/organization';

const ICONS: Record<EventKind, IconName> = {
  asset: 'cube-outline',
  value: 'trending-down-outline',
  usage: 'speedometer-outline',
  condition: 'pulse-outline',
  attachment: 'attach-outline',
  transfer: 'swap-horizontal-outline',
  disposal: 'trash-outline',
  maintenance: 'construct-outline',
  service: 'hammer-outline',
  audit: 'clipboard-outline',
  list: 'list-outline',
  member: 'person-outline',
  organization: 'business-outline',
  import: 'cloud-upload-outline',
};

function toneOf(type: EventType): Tone {
  if (/\.(deleted|removed|rejected|missing)$/.test(type)) return 'danger';
  if (/\.(requested|voided|withdrawn|cancelled|stopped)$/.test(type)) return 'warning';
  return /\.(edited|changed|revised)$/.test(type) ? 'info' : 'good';
}

const SHOWN_AT_FIRST = 4;

interface EventRowProps {
  event: ActivityEvent;
  /** Names the asset. Its own timeline leaves that out. */
  showSubject?: boolean;
  /** Draws the timeline's thread down to the next row. */
  threaded?: boolean;
  /** Makes the sentence a link. */
  onOpen?: () => void;
}

/** One event as a sentence, with who, when, and its values before and after. */
export function EventRow({ event, showSubject = false, threaded, onOpen }: EventRowProps) {
  const { currency } = useOrganization().organization;
  const [expanded, setExpanded] = useState(false);
  const { sentence, changes } = describeEvent(event, { currency, withSubject: showSubject });
  const hidden = expanded || changes.length <= SHOWN_AT_FIRST + 1 ? 0 : changes.length - SHOWN_AT_FIRST;
  const heading = (
    <>
      <Text variant="strong">{sentence}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="caption">{formatInstant(event.at)}</Text>
        <Text variant="caption" className="min-w-0 shrink">
          {event.actorEmail}
        </Text>
      </View>
    </>
  );

  return (
    <View testID="event" className="flex-row gap-3">
      <View className="items-center gap-1 pt-1">
        <IconTile icon={ICONS[kindOf(event.type)]} tone={toneOf(event.type)} size={36} round />
        {threaded && <View className="w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <View className={threaded ? 'flex-1 gap-0.5 pb-4' : 'flex-1 gap-0.5'}>
        {onOpen ? (
          <Touchable role="link" onPress={onOpen} className="min-h-11 justify-center">
            {heading}
          </Touchable>
        ) : (
          <View className="min-h-11 justify-center">{heading}</View>
        )}
        {changes.slice(0, changes.length - hidden).map((change, index) => (
          <ChangeLine key={index} {...change} />
        ))}
        {hidden > 0 && (
          <Touchable onPress={() => setExpanded(true)} className="-my-2.5 min-h-11 justify-center self-start">
            <Text variant="caption" tone="good" className="font-semibold">
              Show {hidden} more
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

function ChangeLine({ label, before, after }: Change) {
  return (
    <Text variant="caption" selectable>
      {label}: {before !== null && `${before} → `}
      <Text variant="caption" className="font-semibold text-ink">
        {after}
      </Text>
    </Text>
  );
}
