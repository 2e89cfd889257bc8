import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {Modal, Platform, StyleSheet, Text, useWindowDimensions, View} from 'react-native';

import {App} from 'App';
import {Button} from 'components/content/Button';
import {IconButton} from 'components/content/IconButton';
import {type Launch, launchInitialScenario, launchScenario} from 'dev/preview/launchScenario';
import type {PreviewHandle} from 'dev/preview/previewHandle';
import {ScenarioPanel} from 'dev/preview/ScenarioPanel';
import {FLOATING_SHADOW, ThemeProvider, useTheme} from 'theme';

/** Equal to the breakpoint in public/index.html. */
const MIN_WIDE_WINDOW_WIDTH = 800;

interface PanelModalProps {
  panel: ReactNode;
}

/** A development build has no room beside the app, so a floating button opens the panel. */
function PanelModal({panel}: PanelModalProps): ReactNode {
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="flask" label="Scenarios" onPress={() => setIsOpen(true)} style={styles.panelButton} />
      <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={() => setIsOpen(false)}>
        <View style={[styles.modalPanel, {backgroundColor: colors.background}]}>
          <Button variant="text" label="Close" onPress={() => setIsOpen(false)} />
          {panel}
        </View>
      </Modal>
    </>
  );
}

/** The root of the dev entry: the app on a fake device, and the scenario panel outside its frame. */
export function Preview(): ReactNode {
  const isBrowser = Platform.OS === 'web';
  const hasSidePanel = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH && isBrowser;
  const [launch, setLaunch] = useState<Launch>();
  const [errorMessage, setErrorMessage] = useState('');
  useEffect(() => {
    launchInitialScenario().then(setLaunch, (error: unknown) => setErrorMessage(String(error)));
  }, []);

  const switchScenario = useCallback(async (scenarioName: string) => {
    const nextLaunch = await launchScenario(scenarioName);
    setLaunch(nextLaunch);
    return nextLaunch.id;
  }, []);
  useEffect(() => {
    if (launch) {
      globalThis.preview = {...launch, launchScenario: switchScenario} satisfies PreviewHandle;
    }
  }, [launch, switchScenario]);

  if (!launch) {
    return <Text style={styles.error}>{errorMessage}</Text>;
  }
  const panel = <ScenarioPanel launch={launch} onLaunch={name => void switchScenario(name)} />;
  return (
    <View style={{flex: 1}}>
      <View testID={launch.id} style={[{flex: 1}, hasSidePanel && styles.phone]}>
        <App key={launch.id} services={launch.device} nativeViews={launch.nativeViews} />
      </View>
      <ThemeProvider>
        {hasSidePanel && <View style={styles.sidePanel}>{panel}</View>}
        {!isBrowser && <PanelModal panel={panel} />}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {borderRadius: 24, overflow: 'hidden', boxShadow: FLOATING_SHADOW},
  sidePanel: {position: 'absolute', top: 0, bottom: 0, left: '100%', width: 340, marginLeft: 30},
  modalPanel: {flex: 1, paddingHorizontal: 16, paddingVertical: 40},
  panelButton: {position: 'absolute', right: 0, top: '45%', opacity: 0.6},
  error: {padding: 24, color: 'crimson'},
});
