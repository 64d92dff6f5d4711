import Pdf from 'react-native-pdf';
import { useTheme } from '@/context/theme';

export interface PdfViewProps {
  uri: string;
  title: string;
  onError: (error: Error) => void;
}

export function PdfView({ uri, onError }: PdfViewProps) {
  const { colors } = useTheme();
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={0}
      maxScale={5}
      trustAllCerts={false}
      onError={onError}
      style={{ flex: 1, backgroundColor: colors.raised }}
    />
  );
}
