import type en from '../en/settings';

export default {
  alerts: 'Báo tua',
  notifications: {
    title: 'Thông báo',
    granted: 'Đang bật',
    denied: 'Đang tắt',
    undetermined: 'Chưa bật',
    warning: 'Không bật thông báo thì bạn chỉ được báo khi đang mở Turnbloom.',
  },
  keepAwake: {
    title: 'Giữ màn hình sáng khi đang trong ca',
    detail: 'Tốn pin hơn',
  },
  language: {
    phone: 'Theo điện thoại',
  },
  account: 'Tài khoản',
  signOut: {
    title: 'Đăng xuất khỏi Turnbloom?',
    message:
      'Máy này sẽ không nhận báo tua nữa. Đăng xuất không phải là ra ca.',
    stillClockedIn:
      'Bạn vẫn đang trong ca. Đăng xuất không phải là ra ca: bạn vẫn có trong thứ tự tua, nhưng máy này không nhận báo tua nữa.',
  },
  version: 'Turnbloom phiên bản {{version}}',
} satisfies typeof en;
