import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { Card } from './Card.tsx';
import { Icon, type IconComponent } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { ListRow } from './ListRow.tsx';
import { Sheet } from './Sheet.tsx';
import { SheetHost } from './SheetHost.tsx';

export interface MenuItem {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress?: () => void;
  /** Replaces the menu with a follow-up sheet. */
  renderSheet?: (closeMenu: () => void) => ReactElement;
}

interface OverflowMenuProps {
  title: string;
  /** False and null stand for items that do not apply. */
  items: (MenuItem | false | null)[];
}

/** The "more actions" button of a header, with its sheet. It renders nothing without items. */
export function OverflowMenu({ title, items }: OverflowMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedItem, setSelectedItem] = useState<MenuItem | null>(null);
  const availableItems = items.filter((item) => item !== false && item !== null);

  function closeMenu(): void {
    setSelectedItem(null);
    setIsOpen(false);
  }

  function selectItem(item: MenuItem): void {
    if (item.renderSheet) return setSelectedItem(item);
    closeMenu();
    item.onPress?.();
  }

  if (availableItems.length === 0) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SheetHost label={title} onRequestClose={closeMenu}>
          {selectedItem?.renderSheet?.(closeMenu) ?? (
            <Sheet title={title} onClose={closeMenu}>
              <Card>
                {availableItems.map((item) => {
                  const color = item.isDestructive ? 'danger' : 'text';
                  return (
                    <ListRow
                      key={item.label}
                      title={item.label}
                      titleColor={color}
                      leading={<Icon icon={item.icon} color={color} />}
                      trailing={null}
                      onPress={() => selectItem(item)}
                    />
                  );
                })}
              </Card>
            </Sheet>
          )}
        </SheetHost>
      )}
    </>
  );
}
