import type en from '../en/clock';

export default {
  location: {
    denied: {
      title: 'Cần quyền vị trí',
      message:
        'Hãy cho phép Turnbloom dùng vị trí trong Cài đặt. Vị trí chỉ được đọc một lần khi bạn bấm, không bị theo dõi.',
    },
    servicesOff: {
      title: 'Định vị đang tắt',
      message: 'Hãy bật dịch vụ định vị của điện thoại rồi thử lại.',
    },
    approximate: {
      title: 'Cần vị trí chính xác',
      message:
        'Điện thoại chỉ chia sẻ vị trí gần đúng. Hãy bật Vị trí chính xác cho Turnbloom trong Cài đặt.',
    },
    noFix: {
      title: 'Không tìm được vị trí của bạn',
      message: 'Hãy bật Wi-Fi hoặc đến gần cửa sổ rồi thử lại.',
    },
    stale: {
      title: 'Vị trí của bạn đã cũ',
      message:
        'Điện thoại báo vị trí từ lúc trước. Hãy đợi vài giây rồi thử lại.',
    },
    mocked: {
      title: 'Vị trí này là giả lập',
      message: 'Hãy tắt ứng dụng đang thay đổi vị trí của bạn rồi thử lại.',
    },
  },
} satisfies typeof en;
