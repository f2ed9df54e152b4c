import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useCallback, useState} from 'react';
import {OpenSheetContext} from '../../../context/OpenSheetContext';
import {createId} from '../../../utils/createId';

/** Shows every Sheet above `children`, and owns those of useOpenSheet. */
export function SheetHost({children}) {
  const [sheets, setSheets] = useState([]);
  const openSheet = useCallback((Component, props) => {
    const id = createId();
    const onClose = () =>
      setSheets(current => current.filter(sheet => sheet.id !== id));
    setSheets(current =>
      // A double tap opens one sheet.
      current.at(-1)?.Component === Component
        ? current
        : [...current, {id, Component, props, onClose}],
    );
    return onClose;
  }, []);
  return (
    <OpenSheetContext value={openSheet}>
      <BottomSheetModalProvider>
        {children}
        {sheets.map(({id, Component, props, onClose}) => (
          <Component key={id} {...props} onClose={onClose} />
        ))}
      </BottomSheetModalProvider>
    </OpenSheetContext>
  );
}
