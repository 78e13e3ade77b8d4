import type { ComponentType } from 'react';
import type { Layer } from '../layers';
import type { LayerPin } from '../pins';
import type { CardProps } from './CardFrame';
import { FileCard } from './FileCard';
import { LeadCard } from './LeadCard';
import { SiteCard } from './SiteCard';
import { TaskCard } from './TaskCard';
import { TeamMemberCard } from './TeamMemberCard';
import { WorkRecordCard } from './WorkRecordCard';

const CARDS: Record<Layer, ComponentType<CardProps>> = {
  team: TeamMemberCard,
  sites: SiteCard,
  tasks: TaskCard,
  files: FileCard,
  work: WorkRecordCard,
  leads: LeadCard,
};

export function PinCard({ pin, onClose }: { pin: LayerPin; onClose(): void }) {
  const Card = CARDS[pin.layer];
  return <Card id={pin.id} onClose={onClose} />;
}
