import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {ChipGroup} from '../../components/common/ChipGroup';
import {MeasuredView} from '../../components/common/MeasuredView';
import {ControlCard} from '../../components/feature/panel/ControlCard';
import {MainDisplay} from '../../components/feature/panel/MainDisplay';
import {PANEL_SECTIONS, TABLET_ROWS} from '../../constants/panelSections';
import {useTheme} from '../../hooks/useTheme';
import {getPanelLayout} from '../../utils/panelLayout';
import {useStyles} from './Panel.style';

function CardRow({cards, layout, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {cards.map(card => (
        <ControlCard
          key={card.title}
          card={card}
          dialSize={layout.dialSize}
          hasHeader={layout.hasHeaders}
          isDense={layout.isDense}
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
          cards={firstRow}
          layout={layout}
          style={isLandscape && styles.cardsBesideDisplay}
        />
      </View>
      <CardRow cards={secondRow} layout={layout} />
    </View>
  );
}

/** Scrolls only in a view too short for the smallest knobs. */
function SectionedPanel({layout, sectionName, onSectionChange}) {
  const styles = useStyles();
  const {cards} = PANEL_SECTIONS.find(({value}) => value === sectionName);
  const isSplit = layout.arrangement === 'split';
  return (
    <View style={[styles.fill, styles.row]}>
      {isSplit && <MainDisplay />}
      <View style={isSplit ? styles.splitCards : styles.fill}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.grow}>
          {!isSplit && <MainDisplay />}
          <ChipGroup
            label="Section"
            options={PANEL_SECTIONS}
            value={sectionName}
            onChange={onSectionChange}
          />
          <CardRow
            cards={cards}
            layout={layout}
            style={isSplit && styles.grow}
          />
        </ScrollView>
      </View>
    </View>
  );
}

export function PanelScreen() {
  const theme = useTheme();
  const [sectionName, setSectionName] = useState(PANEL_SECTIONS[0].value);
  return (
    <MeasuredView>
      {size => {
        const layout = getPanelLayout(theme, size);
        return TABLET_ROWS[layout.arrangement] ? (
          <TabletPanel layout={layout} />
        ) : (
          <SectionedPanel
            layout={layout}
            sectionName={sectionName}
            onSectionChange={setSectionName}
          />
        );
      }}
    </MeasuredView>
  );
}
