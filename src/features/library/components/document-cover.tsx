import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ColorIcon } from '@/components/color-icon';
import { DeferredContent } from '@/components/deferred-content';
import { Text } from '@/components/text';
import type { LibraryDocument } from '@/content/document-schema';
import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';

type CoverArt = [icon: ComponentProps<typeof ColorIcon>['name'], tone: Tone];

const HEIGHT_RATIO = 1.3;
const MIN_TITLED_WIDTH = 72;

const ART_BY_SHELF: Record<LibraryDocument['shelf'], CoverArt> = {
  handbooks: ['blue-book', 'primary'],
  aim: ['satellite-antenna', 'teal'],
  regulations: ['balance-scale', 'violet'],
  acs: ['clipboard', 'success'],
  glossary: ['speech-balloon', 'magenta'],
  supplements: ['bar-chart', 'streak'],
};

const ART_BY_DOCUMENT: Partial<Record<string, CoverArt>> = {
  phak: ['graduation-cap', 'primary'],
  afh: ['small-airplane', 'teal'],
  ifh: ['compass', 'violet'],
  iph: ['airplane-arrival', 'magenta'],
  aih: ['teacher', 'success'],
  awh: ['sun-behind-rain-cloud', 'primary'],
  rmh: ['brain', 'danger'],
  hfh: ['helicopter', 'teal'],
  wbh: ['balance-scale', 'violet'],
  'remote-pilot-study-guide': ['joystick', 'magenta'],
  'chart-users-guide': ['world-map', 'success'],
  'ac-61-65k': ['memo', 'primary'],
  'ac-107-2a': ['joystick', 'teal'],
  '14-cfr-1': ['open-book', 'violet'],
  '14-cfr-43': ['wrench', 'violet'],
  '14-cfr-61': ['identification-card', 'violet'],
  '14-cfr-67': ['stethoscope', 'violet'],
  '14-cfr-68': ['stethoscope', 'violet'],
  '14-cfr-71': ['world-map', 'violet'],
  '14-cfr-73': ['no-entry', 'violet'],
  '14-cfr-89': ['antenna-bars', 'violet'],
  '14-cfr-91': ['small-airplane', 'violet'],
  '14-cfr-95': ['snow-capped-mountain', 'violet'],
  '14-cfr-97': ['airplane-arrival', 'violet'],
  '14-cfr-107': ['joystick', 'violet'],
  '14-cfr-117': ['alarm-clock', 'violet'],
  '14-cfr-121': ['airplane', 'violet'],
  '14-cfr-135': ['luggage', 'violet'],
  '49-cfr-830': ['police-car-light', 'violet'],
  'private-airplane-acs': ['small-airplane', 'success'],
  'instrument-airplane-acs': ['compass', 'success'],
  'commercial-airplane-acs': ['briefcase', 'success'],
  'instructor-airplane-acs': ['teacher', 'success'],
  'atp-airplane-acs': ['airplane', 'success'],
  'private-helicopter-acs': ['helicopter', 'teal'],
  'instrument-helicopter-acs': ['compass', 'teal'],
  'commercial-helicopter-acs': ['briefcase', 'teal'],
  'instructor-helicopter-acs': ['teacher', 'teal'],
  'atp-helicopter-pts': ['helicopter', 'teal'],
  'remote-pilot-acs': ['joystick', 'magenta'],
};

function getCoverArt({ id, shelf }: LibraryDocument): CoverArt {
  return ART_BY_DOCUMENT[id] ?? ART_BY_SHELF[shelf];
}

export function getDocumentTone(libraryDocument: LibraryDocument): Tone {
  return getCoverArt(libraryDocument)[1];
}

/** The short name on a cover: "PHAK", "Part 91", "AC", "ACS". */
function getCoverTitle({ shelf, shortTitle }: LibraryDocument): string {
  if (shelf === 'regulations') return shortTitle.replace(/^\d+ CFR/, 'Part');
  return /\b[A-Z/]{2,4}\b(?!.*\b(ACS|PTS)\b)/.exec(shortTitle)?.[0] ?? 'Guide';
}

/** A drawn book: a darker spine, the document's icon on a disc, and a page edge below. */
export function DocumentCover({
  libraryDocument,
  width,
}: {
  libraryDocument: LibraryDocument;
  width: number;
}): ReactElement {
  const colors = useThemeColors();
  const [icon, tone] = getCoverArt(libraryDocument);
  const hasTitle = width >= MIN_TITLED_WIDTH;
  const discSize = width * (hasTitle ? 0.56 : 0.68);
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{
        width,
        height: width * HEIGHT_RATIO,
        borderRadius: width * 0.12,
        backgroundColor: colors[tone].edge,
        paddingBottom: width * 0.03,
      }}
    >
      <View
        className="flex-1 items-center justify-center gap-1.5"
        style={{ marginLeft: width * 0.1, backgroundColor: colors[tone].fill }}
      >
        <View
          className="items-center justify-center rounded-full"
          style={{ width: discSize, height: discSize, backgroundColor: colors[tone].onFill }}
        >
          <DeferredContent>
            <ColorIcon name={icon} size={discSize * 0.68} />
          </DeferredContent>
        </View>
        {hasTitle && (
          <Text
            variant="caption"
            weight="black"
            onFill={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {getCoverTitle(libraryDocument)}
          </Text>
        )}
      </View>
      <View
        className="rounded-l-full"
        style={{
          height: width * 0.07,
          marginLeft: width * 0.06,
          marginTop: width * 0.03,
          backgroundColor: colors[tone].onFill,
        }}
      />
    </View>
  );
}
