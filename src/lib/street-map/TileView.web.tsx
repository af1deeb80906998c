import { useRef } from 'react';
import type { TileViewProps } from './TileView';

export function TileView({ tiles, onLoad, onFail }: TileViewProps) {
  const loaded = useRef(new Set<string>());
  return tiles.map(({ url, left, top }) => (
    <img
      key={url}
      src={url}
      alt=""
      referrerPolicy="origin"
      style={{ position: 'absolute', left: '50%', top: '50%', marginLeft: left, marginTop: top }}
      onError={onFail}
      onLoad={() => {
        loaded.current.add(url);
        if (tiles.every((tile) => loaded.current.has(tile.url))) onLoad();
      }}
    />
  ));
}
