import { View } from 'react-native';
import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfOriginalPageProps } from './types';

export const SHOWS_NATIVE_PDF: boolean = true;

const FIT_BOTH_WAYS = 2;

/** One page, drawn by the system. Touches pass through to the viewer. */
export function PdfOriginalPage({ uri, password, pageIndex, width, height, onError }: PdfOriginalPageProps): ReactElement {
    return (
        <View pointerEvents="none">
            <Pdf
                key={pageIndex}
                source={{ uri }}
                password={password}
                page={pageIndex + 1}
                singlePage
                spacing={0}
                fitPolicy={FIT_BOTH_WAYS}
                trustAllCerts={false}
                renderActivityIndicator={() => <View />}
                onError={onError}
                style={{ width, height, backgroundColor: 'transparent' }}
            />
        </View>
    );
}
