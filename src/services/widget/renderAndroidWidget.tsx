// The library calls these functions outside React, where the React Compiler's cache hook throws.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { LocalDate } from '@/core/localDate';
import {
  selectWidgetDay,
  type WidgetColors,
  type WidgetDay,
  type WidgetSnapshot,
} from '@/core/widget/widgetSnapshot';

type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

const APP_NAME = 'Andante';

// Lengths are in dp.
const PADDING = 14;
const BAR_HEIGHT = 8;
const COACH_WIDTH = 100;
const COACH_HEIGHT = 80;
const MIN_WIDTH_WITH_COACH = 250;
const MIN_HEIGHT_WITH_LARGE_TEXT = 150;

const CARD_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  padding: PADDING,
  borderRadius: 24,
};
const LOGO_CARD_STYLE: FlexWidgetStyle = { ...CARD_STYLE, backgroundColor: '#2563EB' };

function Coach(): ReactElement {
  return (
    <ImageWidget
      image={require('../../../assets/widget-coach.png')}
      imageWidth={COACH_WIDTH}
      imageHeight={COACH_HEIGHT}
    />
  );
}

interface CardProps {
  day: WidgetDay;
  colors: WidgetColors;
  isRtl: boolean;
  size: WidgetSize;
}

function Figures({ day, colors, isRtl, size }: CardProps): ReactElement {
  const valueFontSize = size.height >= MIN_HEIGHT_WITH_LARGE_TEXT ? 20 : 15;
  const barStyle = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };

  // The library draws a bitmap, so nothing mirrors or scrolls: the text is aligned and shrunk here.
  function renderLine(text: string, color: HexColor, fontSize: number): ReactElement {
    return (
      <TextWidget
        text={text}
        maxLines={1}
        allowFontScaling={false}
        style={{
          width: size.width,
          height: Math.ceil(fontSize * 1.4),
          color,
          fontSize,
          fontFamily: 'Manrope_700Bold',
          adjustsFontSizeToFit: true,
          textAlign: isRtl ? 'right' : 'left',
        }}
      />
    );
  }

  return (
    <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-evenly' }}>
      <FlexWidget>
        {renderLine(day.doseLabel, colors.dose, 12)}
        {renderLine(day.doseText, colors.text, valueFontSize)}
      </FlexWidget>
      <FlexWidget>
        {renderLine(day.proteinLabel, colors.protein, 12)}
        {renderLine(day.proteinText, colors.text, valueFontSize)}
        <FlexWidget
          style={{
            ...barStyle,
            width: size.width,
            marginTop: 4,
            alignItems: isRtl ? 'flex-end' : 'flex-start',
            backgroundColor: colors.proteinTrack,
          }}
        >
          <FlexWidget
            style={{
              ...barStyle,
              width: Math.round(size.width * day.proteinFraction),
              backgroundColor: colors.protein,
            }}
          />
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}

function Card(props: CardProps): ReactElement {
  const { day, colors, isRtl, size } = props;
  const hasCoach = size.width >= MIN_WIDTH_WITH_COACH;
  const figuresWidth = size.width - 2 * PADDING - (hasCoach ? COACH_WIDTH + PADDING : 0);
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${day.doseLabel}: ${day.doseText}. ${day.proteinLabel}: ${day.proteinText}`}
      style={{ ...CARD_STYLE, flexGap: PADDING, backgroundColor: colors.background }}
    >
      {hasCoach && isRtl && <Coach />}
      <Figures {...props} size={{ width: figuresWidth, height: size.height }} />
      {hasCoach && !isRtl && <Coach />}
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  snapshot: WidgetSnapshot | null,
  today: LocalDate,
  size: WidgetSize,
): WidgetRepresentation {
  if (!snapshot) {
    return (
      <FlexWidget clickAction="OPEN_APP" accessibilityLabel={APP_NAME} style={LOGO_CARD_STYLE}>
        <Coach />
      </FlexWidget>
    );
  }
  const cardProps = { day: selectWidgetDay(snapshot, today), isRtl: snapshot.isRtl, size };
  return {
    light: <Card {...cardProps} colors={snapshot.lightColors} />,
    dark: <Card {...cardProps} colors={snapshot.darkColors} />,
  };
}
