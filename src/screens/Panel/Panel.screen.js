import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {ChipGroup} from '../../components/common/ChipGroup';
import {MeasuredView} from '../../components/common/MeasuredView';
import {ControlCard} from '../../components/feature/panel/ControlCard';
import {MainDisplay} from '../../components/feature/panel/MainDisplay';
import {PlayView} from '../../components/feature/play/PlayView';
import {
  DISPLAY_SECTION,
  PANEL_SECTIONS,
  TABLET_ROWS,
} from '../../constants/panelSections';
import {useSetting} from '../../hooks/useSetting';
import {useTheme} from '../../hooks/useTheme';
import {getPanelLayout} from './panelLayout';
import {useStyles} from './Panel.style';

function CardRow({stacks, layout, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {stacks.map(({cards, span}) => (
        <ControlCard
          key={cards[0].title}
          cards={cards}
          span={span}
          {...(cards[0].isPrimary ? layout.grid : layout.secondaryGrid)}
        />
      ))}
    </View>
  );
}

function TabletPanel({layout}) {
  const styles = useStyles();
  const [firstRow, secondRow] = TABLET_ROWS[layout.arrangement];
  const isLandscape = layout.arrangement === 'landscape';
  return (
    <View style={styles.tablet}>
      <View style={[styles.tablet, isLandscape && styles.row]}>
        <MainDisplay />
        <CardRow
          stacks={firstRow}
          layout={layout}
          style={isLandscape && {width: layout.cardsWidth}}
        />
      </View>
      <CardRow stacks={secondRow} layout={layout} />
    </View>
  );
}

/** Scrolls only in a view too short for the smallest knobs. */
function SectionedPanel({layout, sectionName, onSectionChange}) {
  const styles = useStyles();
  const {arrangement} = layout;
  const sections =
    arrangement === 'paged'
      ? [DISPLAY_SECTION, ...PANEL_SECTIONS]
      : PANEL_SECTIONS;
  const {value, cards} =
    sections.find(section => section.value === sectionName) ?? sections[0];
  return (
    <View style={[styles.fill, styles.row]}>
      {arrangement === 'split' && <MainDisplay />}
      <View style={{width: layout.cardsWidth}}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.grow}>
          {arrangement === 'stacked' && <MainDisplay />}
          <ChipGroup
            label="Section"
            options={sections}
            value={value}
            isDense={layout.hasDenseChips}
            onChange={onSectionChange}
          />
          {cards ? (
            <View
              style={[styles.row, arrangement !== 'stacked' && styles.grow]}>
              <ControlCard key={value} cards={cards} {...layout.grid} />
            </View>
          ) : (
            <MainDisplay />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

export function PanelScreen() {
  const theme = useTheme();
  const [isPlayViewOpen] = useSetting('isPlayViewOpen');
  const [sectionName, setSectionName] = useState(null);
  return (
    <MeasuredView>
      {size => {
        if (isPlayViewOpen) {
          return <PlayView size={size} />;
        }
        const layout = getPanelLayout(theme, size);
        return layout.hasSections ? (
          <SectionedPanel
            layout={layout}
            sectionName={sectionName}
            onSectionChange={setSectionName}
          />
        ) : (
          <TabletPanel layout={layout} />
        );
      }}
    </MeasuredView>
  );
}
