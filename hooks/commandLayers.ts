import { createContext } from 'react';
import { create } from 'zustand';
import type { CommandId } from '@/config/keymap';
import type { KeyStroke } from '@/domain/keys';

export interface CommandHandler {
  /** Gets no stroke when a button runs it. */
  run(stroke?: KeyStroke): void;
  /** The key that ran it was let go. */
  release?(): void;
  enabled?: boolean;
}

export type CommandHandlers = Partial<Record<CommandId, CommandHandler>>;

interface Layer {
  scope: number;
  rank: number;
  enabled: string[];
  handlers: { readonly current: CommandHandlers };
}

export const SCREEN_SCOPE = 0;

/** Each overlay gives its content a scope of its own. */
export const CommandScope = createContext(SCREEN_SCOPE);

/** Layers are kept newest first. Only those in `topScope` get keys. */
export const useCommandLayers = create(() => ({ layers: [] as Layer[], topScope: SCREEN_SCOPE }));

const layersBut = (rank: number) =>
  useCommandLayers.getState().layers.filter((layer) => layer.rank !== rank);

/** Adds the layer or replaces it in one step, so that no button sees a gap. */
export const putLayer = (layer: Layer): void =>
  useCommandLayers.setState({
    layers: [...layersBut(layer.rank), layer].sort((a, b) => b.rank - a.rank),
  });

export const removeLayer = (rank: number): void =>
  useCommandLayers.setState({ layers: layersBut(rank) });

export const layerFor = (id: CommandId, scope: number): Layer | undefined =>
  useCommandLayers
    .getState()
    .layers.find((layer) => layer.scope === scope && layer.enabled.includes(id));
