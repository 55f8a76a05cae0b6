import type { ReactNode } from 'react';
import { Card, SectionHeader } from '@/components/ui/Card';

interface EvidenceCardProps {
  title: string;
  /** What the picture shows, in a few words. */
  finding: string;
  children: ReactNode;
}

export function EvidenceCard({ title, finding, children }: EvidenceCardProps) {
  return (
    <Card testID="evidence" className="">
      <SectionHeader title={title} aside={finding} className="px-3.5 py-2.5" />
      {children}
    </Card>
  );
}
