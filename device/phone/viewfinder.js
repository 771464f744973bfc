import { CameraView } from 'expo-camera';

const QR_ONLY = { barcodeTypes: ['qr'] };

export default function Viewfinder({ onScan, style }) {
    return (
        <CameraView
            style={style}
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onScan(data)}
        />
    );
}
