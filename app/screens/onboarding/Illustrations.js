import { Circle, G, Path, Rect, Svg, Text } from 'react-native-svg';
import { useTheme } from 'tamagui';

import { chineseFontFamily, systemFontFamily } from '../../theme/textStyles';

const CHINESE = { fontFamily: chineseFontFamily, fontWeight: '700' };
const ENGLISH = { fontFamily: systemFontFamily, fontWeight: '600', fontSize: 13 };
const MENU_ROWS = [
  { zh: '宫保鸡丁', price: '28', tone: 'danger' },
  { zh: '麻婆豆腐', price: '15', tone: 'primary' },
  { zh: '地三鲜', price: '22', tone: 'primary' },
];
const LEVEL_BAR_HEIGHTS = [10, 20, 32, 18, 38, 24, 12, 28, 16];

function Canvas({ tone, children }) {
  const theme = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 260">
      <Circle cx={160} cy={130} r={126} fill={theme[tone].val} opacity={0.12} />
      {children}
    </Svg>
  );
}

export function ScanIllustration() {
  const theme = useTheme();
  return (
    <Canvas tone="primary">
      <Rect x={60} y={30} width={200} height={156} rx={16} fill={theme.card.val} />
      {MENU_ROWS.map(({ zh, price, tone }, index) => (
        <G key={zh} transform={`translate(86 ${46 + index * 42})`}>
          <Rect
            width={156}
            height={34}
            rx={8}
            fill="none"
            stroke={theme[tone].val}
            strokeWidth={2}
          />
          <Circle cy={17} r={11} fill={theme[tone].val} />
          <Text {...ENGLISH} y={22} textAnchor="middle" fill={theme.onSolid.val}>
            {String(index + 1)}
          </Text>
          <Text {...CHINESE} x={18} y={23} fontSize={17} fill={theme.text.val}>
            {zh}
          </Text>
          <Text {...ENGLISH} x={146} y={22} textAnchor="end" fill={theme.textSecondary.val}>
            {`¥${price}`}
          </Text>
        </G>
      ))}
      <Path
        d="M46 44V30a14 14 0 0 1 14-14h14M274 44V30a14 14 0 0 0-14-14h-14"
        fill="none"
        stroke={theme.accent.val}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect
        x={34}
        y={176}
        width={252}
        height={70}
        rx={16}
        fill={theme.card.val}
        stroke={theme.divider.val}
      />
      <Text {...ENGLISH} x={50} y={201} fontSize={16} fill={theme.text.val}>
        Kung pao chicken
      </Text>
      <Rect x={50} y={210} width={150} height={25} rx={12.5} fill={theme.dangerTint.val} />
      <Text {...ENGLISH} x={125} y={227} textAnchor="middle" fill={theme.danger.val}>
        Usually has peanut
      </Text>
      <Circle cx={254} cy={211} r={17} fill={theme.primary.val} />
      <Path
        d="M247 211h14M254 204v14"
        stroke={theme.onSolid.val}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Canvas>
  );
}

export function SpeakIllustration() {
  const theme = useTheme();
  return (
    <Canvas tone="secondary">
      <Rect x={84} y={22} width={212} height={72} rx={16} fill={theme.primary.val} />
      <Text {...ENGLISH} x={100} y={48} fill={theme.onSolid.val}>
        Where is the subway?
      </Text>
      <Text {...CHINESE} x={100} y={77} fontSize={21} fill={theme.onSolid.val}>
        地铁站在哪里？
      </Text>
      <Rect x={24} y={106} width={212} height={72} rx={16} fill={theme.card.val} />
      <Text {...CHINESE} x={40} y={133} fontSize={14} fill={theme.textSecondary.val}>
        一直往前走。
      </Text>
      <Text {...ENGLISH} x={40} y={160} fontSize={19} fill={theme.text.val}>
        Go straight ahead.
      </Text>
      <Rect x={96} y={190} width={128} height={56} rx={28} fill={theme.secondary.val} />
      {LEVEL_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={118 + index * 10}
          y={218 - height / 2}
          width={4}
          height={height}
          rx={2}
          fill={theme.onSolid.val}
        />
      ))}
    </Canvas>
  );
}

export function CardsIllustration() {
  const theme = useTheme();
  return (
    <Canvas tone="warning">
      <Rect
        x={56}
        y={40}
        width={208}
        height={120}
        rx={16}
        fill={theme.secondary.val}
        transform="rotate(-7 160 100)"
      />
      <Rect
        x={48}
        y={58}
        width={224}
        height={120}
        rx={16}
        fill={theme.primary.val}
        transform="rotate(4 160 120)"
      />
      <Rect x={32} y={84} width={256} height={140} rx={16} fill={theme.card.val} />
      <Text {...ENGLISH} x={50} y={113} fill={theme.textSecondary.val}>
        I am allergic to peanuts.
      </Text>
      <Text {...CHINESE} x={50} y={154} fontSize={31} fill={theme.danger.val}>
        我对花生过敏。
      </Text>
      <Text {...ENGLISH} x={50} y={199} fontWeight="400" fill={theme.textSecondary.val}>
        wǒ duì huāshēng guòmǐn
      </Text>
      <Circle cx={256} cy={194} r={18} fill={theme.primary.val} />
      <Path
        d="M247 190h4l6-5v18l-6-5h-4zM262 189a7 7 0 0 1 0 10"
        fill="none"
        stroke={theme.onSolid.val}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
