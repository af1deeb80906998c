import { WebView } from 'react-native-webview';
import type { Tile } from '../../core/streets/streetMap';
import { SITE_URL, USER_AGENT } from '../appIdentity';
import { TILE_ORIGIN } from './openStreetMap';

export type TileViewProps = { tiles: Tile[]; onLoad: () => void; onFail: () => void };

const PAGE_URL = SITE_URL ? new URL(SITE_URL).href : 'about:blank';

function page(tiles: Tile[]): string {
  const images = tiles.map(
    ({ url, left, top }) =>
      `<img alt="" src="${encodeURI(url)}" referrerpolicy="origin" style="position:fixed;left:50%;top:50%;margin:${top}px 0 0 ${left}px">`,
  );
  return `<!doctype html>
<meta name="viewport" content="width=device-width,initial-scale=1,user-scalable=no">
<meta http-equiv="Content-Security-Policy" content="default-src 'none';img-src ${TILE_ORIGIN};style-src 'unsafe-inline';script-src 'unsafe-inline'">
${images.join('')}
<script>onload=()=>ReactNativeWebView.postMessage([...document.images].every(image=>image.naturalWidth)?'loaded':'failed')</script>`;
}

export function TileView({ tiles, onLoad, onFail }: TileViewProps) {
  return (
    <WebView
      source={{ html: page(tiles), baseUrl: SITE_URL }}
      userAgent={USER_AGENT}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => (nativeEvent.data === 'loaded' ? onLoad() : onFail())}
      onError={onFail}
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
      scrollEnabled={false}
    />
  );
}
