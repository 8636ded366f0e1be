import { Banner } from '../../components/Banner';

export function DeletedBanner() {
  return (
    <Banner
      icon="delete-outline"
      message="Deleted on another device. Its codes and photos are gone."
    />
  );
}
