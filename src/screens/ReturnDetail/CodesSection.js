import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { CODE_ERROR_MESSAGES } from '../../constants/codes';
import { MAX_CODES_PER_RETURN } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import { isAtCodeLimit } from '../../domain/codeRules';
import { useReturnCodes } from '../../hooks/useReturnCodes';
import { CaptureSheet } from '../ScanCode/CaptureSheet';
import { useCodeCapture } from '../ScanCode/useCodeCapture';
import { CodeMenu } from './CodeMenu';
import { CodeRow } from './CodeRow';
import { RenameCodeSheet } from './RenameCodeSheet';

export const CodesSection = memo(function CodesSectionContent({ returnId }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const codes = useReturnCodes(returnId);
  const codeCapture = useCodeCapture({ returnId });
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  // By id, so that a sheet closes when sync deletes its code.
  const [menuCodeId, setMenuCodeId] = useState(null);
  const [renamedCodeId, setRenamedCodeId] = useState(null);
  const menuCode = codes.find((code) => code.id === menuCodeId);
  const renamedCode = codes.find((code) => code.id === renamedCodeId);

  function startAdding() {
    if (isAtCodeLimit(codes)) {
      dialogs.showMessage(CODE_ERROR_MESSAGES.limitReached);
    } else {
      setIsAddSheetOpen(true);
    }
  }

  const addActions = [
    {
      label: 'Scan',
      description: 'From a printed label or another screen',
      icon: 'line-scan',
      onPress: () => navigation.navigate('ScanCode', { returnId }),
    },
    {
      label: 'From screenshot',
      description: 'For a code that arrived on this device',
      icon: 'image-outline',
      onPress: codeCapture.importScreenshot,
    },
    {
      label: 'Create',
      description: 'Type or paste the code’s text',
      icon: 'keyboard-outline',
      onPress: () => navigation.navigate('CreateCode', { returnId }),
    },
  ];

  return (
    <View>
      <SectionHeader
        title="Codes"
        detail={`${codes.length} of ${MAX_CODES_PER_RETURN}`}
        action={{ label: 'Add code', onPress: startAdding }}
      />
      <RowCard>
        {codes.map((code) => (
          <CodeRow
            key={code.id}
            code={code}
            onOpen={() => navigation.navigate('CodeDisplay', { returnId, codeId: code.id })}
            onOpenMenu={() => setMenuCodeId(code.id)}
          />
        ))}
        {codes.length === 0 && (
          <ListRow
            icon="qrcode-plus"
            title="No codes yet"
            subtitle="Add the one you’ll show at the counter"
            onPress={startAdding}
          />
        )}
      </RowCard>
      {isAddSheetOpen && (
        <ActionSheet
          title="Add code"
          actions={addActions}
          onClose={() => setIsAddSheetOpen(false)}
        />
      )}
      {menuCode && (
        <CodeMenu
          code={menuCode}
          onRename={() => setRenamedCodeId(menuCode.id)}
          onClose={() => setMenuCodeId(null)}
        />
      )}
      {renamedCode && <RenameCodeSheet code={renamedCode} onClose={() => setRenamedCodeId(null)} />}
      {codeCapture.capture && <CaptureSheet returnId={returnId} codeCapture={codeCapture} />}
    </View>
  );
});
