import type { ReactNode } from "react";
import Pdf from "react-native-pdf";

import type { PdfViewProps } from "@/services";

const FIT_WIDTH_POLICY = 0;
const MAX_SCALE = 5;

export function NativePdfView({ uri, password, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      password={password}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_SCALE}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onPageChange({ pageIndex: 0, pageCount })}
      onPageChanged={(pageNumber, pageCount) => onPageChange({ pageIndex: pageNumber - 1, pageCount })}
      // Both platforms report "Password required or incorrect password." and no error code.
      onError={({ message }) => onError(/password/i.test(message) ? "passwordRequired" : "damaged")}
      style={{ flex: 1, backgroundColor: "transparent" }}
    />
  );
}
