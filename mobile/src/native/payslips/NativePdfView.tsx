import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../services/payslips';
import { makeStyles } from '../../ui';

const FIT_WIDTH = 0;

export function NativePdfView({ uri, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      onError={onError}
      style={useStyles().pages}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({ pages: { flex: 1, backgroundColor: colors.recess } }));
