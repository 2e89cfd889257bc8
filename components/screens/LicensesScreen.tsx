import {FlashList} from '@shopify/flash-list';
import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Card} from 'components/content/Card';
import {ButtonRow} from 'components/content/ListRow';
import {Section} from 'components/content/Section';
import {Sheet} from 'components/content/Sheet';
import {VerticalStack} from 'components/core';
import {Credits} from 'components/settings/Credits';
import {Typography} from 'components/text';
import {CARD_GAP, SCREEN_MARGIN} from 'theme';
import type {LicenseCatalog, PackageLicense} from 'types/license';

function loadLicenseCatalog(): LicenseCatalog {
  // An import would evaluate the catalog at start-up. `npm run licenses:build` generates it.
  return require('assets/licenses.json') as LicenseCatalog;
}

function ListHeader(): ReactNode {
  return (
    <VerticalStack gap={CARD_GAP} style={{paddingVertical: 8}}>
      <Credits />
      <Section title="Open-source packages" />
    </VerticalStack>
  );
}

export function LicensesScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const {packages, paragraphs} = loadLicenseCatalog();
  const [openPackage, setOpenPackage] = useState<PackageLicense>();
  return (
    <>
      <FlashList
        data={packages}
        keyExtractor={({name}) => name}
        ListHeaderComponent={ListHeader}
        contentContainerStyle={{paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN}}
        renderItem={({item, index}) => (
          <Card style={[styles.row, index > 0 && styles.joinedTop, index < packages.length - 1 && styles.joinedBottom]}>
            <ButtonRow title={item.name} subtitle={item.licenseId} onPress={() => setOpenPackage(item)} />
          </Card>
        )}
      />
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(undefined)}>
          <VerticalStack gap={12}>
            {openPackage.paragraphIndices.map((paragraphIndex, index) => (
              <Typography key={index} variant="small">
                {paragraphs[paragraphIndex]}
              </Typography>
            ))}
          </VerticalStack>
        </Sheet>
      )}
    </>
  );
}

// The rows of the virtualized list join to form one card.
const styles = StyleSheet.create({
  row: {paddingVertical: 0},
  joinedTop: {borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0},
  joinedBottom: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
});
