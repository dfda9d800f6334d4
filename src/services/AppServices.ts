import type { BarcodeScanner, CameraPermission } from './BarcodeScanner';
import type { DatePicker } from './DatePicker';
import type { DeviceInfo } from './DeviceInfo';
import type { DocumentUploader } from './DocumentUploader';
import type { FileDownloader } from './FileDownloader';
import type { FilePicker } from './FilePicker';
import type { FileUploader } from './FileUploader';
import type { FileViewer } from './FileViewer';
import type { KeyValueStore } from './KeyValueStore';
import type { LocationProvider } from './LocationProvider';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PushGateway } from './PushGateway';
import type { ShareService } from './ShareService';
import type { SignatureStore } from './SignatureStore';
import type { SplashScreen } from './SplashScreen';
import type { TokenStore } from './TokenStore';

/** The platform capabilities that the app depends on. The entry point supplies the implementations. */
export interface AppServices {
  /** The server's address without a trailing slash. The paths of openapi.yaml are appended to it. */
  apiBaseUrl: string;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  locationProvider: LocationProvider;
  signatureStore: SignatureStore;
  fileDownloader: FileDownloader;
  fileUploader: FileUploader;
  filePicker: FilePicker;
  fileViewer: FileViewer;
  documentUploader: DocumentUploader;
  deviceInfo: DeviceInfo;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  shareService: ShareService;
  splashScreen: SplashScreen;
  cameraPermission: CameraPermission;
  BarcodeScanner: BarcodeScanner;
  DatePicker: DatePicker;
}
