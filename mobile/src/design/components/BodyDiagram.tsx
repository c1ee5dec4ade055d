import { SITE_NAMES } from '@weektide/core/medication/sites';
import { INJECTION_SITES, type InjectionSite } from '@weektide/core/records/medication';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../theme';
import { MIN_TOUCH_SIZE, radius } from '../tokens';
import { Caption } from './Caption';
import { Row } from './Row';
import { Touchable } from './Touchable';

const WIDTH = 190;
const HEIGHT = 310;
/** The right half of the figure, with x measured from its center line. */
const HALF_BODY_PATH =
  'M-1 48H11C11 60 14 64 22 66L44 72C56 75 62 84 64 98C66 118 69 134 74 152C78 170 80 186 83 198' +
  'C88 206 88 220 81 223C74 225 70 214 69 202C65 186 58 172 54 154C51 142 47 130 44 120' +
  'C42 134 40 146 41 160C42 178 50 194 50 218C50 250 44 276 41 310H12C11 276 7 246 3 220Q2 216 -1 216Z';

/** The figure is the user's mirror image: their left is on the left. */
const SITE_POSITIONS: Record<InjectionSite, { x: number; y: number }> = {
  armL: { x: -56, y: 114 },
  armR: { x: 56, y: 114 },
  abdL: { x: -22, y: 168 },
  abdR: { x: 22, y: 168 },
  thighL: { x: -27, y: 246 },
  thighR: { x: 27, y: 246 },
};

interface BodyDiagramProps {
  selectedSite: InjectionSite | null;
  lastUsedSite?: InjectionSite | null;
  onSelect: (site: InjectionSite) => void;
}

function SiteMarker({
  site,
  selectedSite,
  lastUsedSite,
  onSelect,
}: BodyDiagramProps & { site: InjectionSite }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = SITE_POSITIONS[site];
  const isSelected = site === selectedSite;
  const isLastUsed = site === lastUsedSite;
  return (
    <Touchable
      role="radio"
      aria-label={isLastUsed ? `${SITE_NAMES[site]}, last dose` : SITE_NAMES[site]}
      aria-checked={isSelected}
      onPress={() => onSelect(site)}
      style={[
        styles.target,
        { left: WIDTH / 2 + x, top: y },
        isSelected && { backgroundColor: `${colors.primary}40` },
      ]}
    >
      <View
        style={[
          styles.marker,
          { backgroundColor: colors.surface, borderColor: colors.primary },
          isLastUsed && { backgroundColor: colors.warningTint, borderColor: colors.warning },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        {isSelected && <Check size={18} strokeWidth={3} color={colors.onPrimary} />}
        {isLastUsed && !isSelected && <History size={16} color={colors.warning} />}
      </View>
    </Touchable>
  );
}

export function BodyDiagram(props: BodyDiagramProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Row aria-hidden isSpaced style={styles.sideLabels}>
        <Caption maxFontSizeMultiplier={1.5}>Your left</Caption>
        <Caption maxFontSizeMultiplier={1.5}>Your right</Caption>
      </Row>
      <View role="radiogroup" aria-label="Injection site" style={styles.figure}>
        <Svg
          aria-hidden
          width={WIDTH}
          height={HEIGHT}
          viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}
        >
          <Defs>
            <LinearGradient id="bodyFade" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0.85} stopColor={colors.primaryTint} />
              <Stop offset={1} stopColor={colors.surface} />
            </LinearGradient>
          </Defs>
          <Ellipse cx={0} cy={28} rx={22} ry={27} fill={colors.primaryTint} />
          <Path d={HALF_BODY_PATH} fill="url(#bodyFade)" />
          <Path d={HALF_BODY_PATH} fill="url(#bodyFade)" transform="scale(-1 1)" />
        </Svg>
        {INJECTION_SITES.map((site) => (
          <SiteMarker key={site} site={site} {...props} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideLabels: { position: 'absolute', top: 20, left: 0, right: 0 },
  figure: { alignSelf: 'center', width: WIDTH, height: HEIGHT },
  target: {
    position: 'absolute',
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    borderRadius: radius.pill,
  },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
