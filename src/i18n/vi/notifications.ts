import type en from '../en/notifications';

export default {
  channels: {
    alerts: 'Tua và giờ nghỉ',
    connection: 'Vị trí của bạn trong ca',
  },
  turnAssigned: 'Tới tua bạn rồi',
  turnCancelled: 'Tua của bạn đã bị hủy',
  next: {
    title: 'Sắp tới tua bạn',
    body: 'Bạn đang đứng đầu thứ tự tua.',
  },
  breakStarted: {
    auto: 'Tới giờ nghỉ rồi',
    manual: 'Quản lý đã cho bạn nghỉ',
    body: 'Bạn được nghỉ {{duration}}.',
  },
  breakEnded: {
    title: 'Hết giờ nghỉ rồi',
    body: 'Bạn đã trở lại thứ tự tua.',
  },
  connection: {
    ahead_one: 'Còn {{count}} người trước bạn',
    ahead_other: 'Còn {{count}} người trước bạn',
    working: 'Đang làm khách',
    onBreak: 'Nghỉ tới {{time}}',
    clockedIn: 'Đang trong ca tại {{shopName}}',
    reconnecting: 'Máy này chưa nhận được báo tua cho tới khi có mạng lại.',
  },
  lockedPhone: {
    ios: 'iPhone đang khóa chỉ nhận nhắc giờ nghỉ, không nhận tua mới. Hãy để Turnbloom trên màn hình khi chờ tua.',
    android:
      'Khi bạn đang trong ca, máy vẫn nhận tua dù đang khóa. Vuốt tắt Turnbloom hoặc bật tiết kiệm pin có thể làm mất báo tua.',
  },
  prompt: {
    title: 'Đừng lỡ tua nào',
    turn: 'Khi tới tua bạn',
    next: 'Khi sắp tới tua bạn',
    break: 'Khi bắt đầu và hết giờ nghỉ',
    message: 'Bạn đã vào ca. Turnbloom có thể báo bằng âm thanh:',
  },
  turnOn: 'Bật thông báo',
} satisfies typeof en;
