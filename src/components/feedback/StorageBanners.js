/** @deprecated `Screen` renders `StorageNotices`. */
export default function StorageBanners() {
  return null;
}
