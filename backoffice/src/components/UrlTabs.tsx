import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';

/** Returns the `tab` parameter when it is one of `values`, else the first value. */
export function useUrlTab<Value extends string>(
  values: readonly [Value, ...Value[]],
): Value {
  const [params] = useSearchParams();
  return values.find(value => value === params.get('tab')) ?? values[0];
}

interface UrlTabsProps {
  tabs: { value: string; label: string }[];
  activeTab: string;
  /** The content of the active tab. */
  children: ReactNode;
}

/** Changing the tab drops the other parameters, which are the previous tab's filters. */
export function UrlTabs({ tabs, activeTab, children }: UrlTabsProps) {
  const [, setParams] = useSearchParams();
  return (
    <Tabs value={activeTab} onChange={tab => tab && setParams({ tab })}>
      <Tabs.List mb="lg">
        {tabs.map(({ value, label }) => (
          <Tabs.Tab key={value} value={value}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={activeTab}>{children}</Tabs.Panel>
    </Tabs>
  );
}
